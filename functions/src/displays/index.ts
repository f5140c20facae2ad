export { recordDisplayHeartbeat } from './record-display-heartbeat';
