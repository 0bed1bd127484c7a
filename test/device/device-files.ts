export class NodeDeviceFiles {
  constructor(readonly folder: string) {}
}
