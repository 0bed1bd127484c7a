import { install } from 'react-native-quick-crypto';

// Gives Hermes `crypto` and `Buffer`. An entry point imports this before any other app code,
// because tweetnacl looks for a source of randomness only once, as it loads.
install();
