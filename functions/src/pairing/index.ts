export { approveDeviceCode } from './approve-device-code';
export { deviceCodeStart } from './device-code-start';
export { deviceCodeStatus } from './device-code-status';
