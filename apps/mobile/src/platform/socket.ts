import type { OpenSocket } from '@shellhaul/ssh/ssh2/socket';
import { fromByteArray } from 'react-native-quick-base64';
import TcpSocket from 'react-native-tcp-socket';
import { connectAsStream } from './socket-stream';

export const openSocket: OpenSocket = (address, signal) =>
  connectAsStream(new TcpSocket.Socket(), fromByteArray, address, signal);
