export { TeamKeysScreen as default } from '../../../features/teams/team-keys-screen';
