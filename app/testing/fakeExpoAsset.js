import { Platform } from 'react-native';

/** A stand-in for expo-asset 58 in a release build, after Asset.ts and AssetModule.kt. */
export class Asset {
  constructor(fields) {
    Object.assign(this, fields, { localUri: null });
  }

  static fromModule(module) {
    const [name, type] = typeof module === 'string' ? module.split('.') : ['icon', 'png'];
    if (Platform.OS === 'ios') return new Asset({ name, type, uri: `file:///app/${name}.${type}` });
    const asset = new Asset({ name, type, uri: `assets_${name}` });
    // An image passes for downloaded, under its resource name.
    return Object.assign(asset, type === 'png' && { localUri: asset.uri });
  }

  async downloadAsync() {
    this.localUri ??= this.uri.includes(':') ? this.uri : `file:///cache/${this.name}.${this.type}`;
    return this;
  }
}
