import { launchRig } from './listeningRig';

/** A subscriber's phone with the portfolios Tech, Empty and Coins. */
export async function launchRadioRig(os) {
  const rig = await launchRig({ os });
  const tech = rig.addPortfolio('Tech');
  rig.addPortfolio('Empty', []);
  const coins = rig.addPortfolio('Coins');
  const subscription = require('../src/services/radio/subscription');
  const { startRadio, playNextPortfolio } = require('../src/services/radio/radio');
  await subscription.buyRadioMode();
  const made = (index) => rig.server.briefings.at(index);
  const radio = () => rig.store.getState().radio;

  return {
    ...{ ...rig, tech, coins, subscription, made, radio, playNextPortfolio },
    start: (options) => rig.act(() => startRadio(options)),
    titles: () => rig.server.briefings.map(({ request }) => request.title),
    outcomes: () => radio().reached.map(({ outcome }) => outcome),
    finishTrack: () => rig.act(rig.phone.finishTrack),
    /** The portfolio that is heard, or else the name of the bundled sound, or null. */
    onAir: () =>
      ['file', 'stream'].includes(rig.sounding()) ? rig.current().title : rig.sounding(),

    async startAndHearTech(seconds) {
      await rig.act(startRadio);
      await rig.act(made(-1).finish);
      await rig.hear(seconds);
    },
  };
}
