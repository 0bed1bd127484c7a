export interface DeviceFiles {}
