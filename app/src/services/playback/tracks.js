import { Asset } from 'expo-asset';
import { cohostById } from '#core/cohosts.js';
import { BRIDGE } from '../../../assets/themes';
import { serverUrl } from '../../api/client';
import { audioUri } from '../briefing/files';

const ARTWORK = require('../../../assets/icon.png');

/** Android's lock screen reads artwork from a URL, so a bundled file is first copied out. */
async function bundledUri(module) {
  const asset = await Asset.fromModule(module).downloadAsync();
  return asset.localUri ?? asset.uri;
}

let artworkUrl;

/** Done at launch, so that the first sound never waits for a picture. */
export async function prepareArtwork() {
  artworkUrl = await bundledUri(ARTWORK).catch(() => undefined);
}

export const cohostNames = ({ cohostIds }) =>
  cohostIds.map((id) => cohostById(id).name).join(' and ');

/** What the output needs to play a briefing's 'file' or 'stream', or the 'bridge' before it. */
export async function trackFor(kind, briefing, { streamUrl }) {
  const locate = {
    file: () => audioUri(briefing.id),
    stream: () => serverUrl(streamUrl),
    bridge: () => bundledUri(BRIDGE),
  };
  return {
    uri: await locate[kind](),
    live: kind === 'stream',
    loop: kind === 'bridge',
    metadata: {
      title: briefing.title,
      artist: cohostNames(briefing),
      albumTitle: 'Portfolio Podcast',
      artworkUrl,
    },
  };
}
