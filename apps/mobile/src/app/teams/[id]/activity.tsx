export { ActivityScreen as default } from '../../../features/teams/activity-screen';
