import { PercentSlider } from '../PercentSlider';

export function VolumeSlider(slider) {
  const percent = Math.round(slider.value * 100);
  return <PercentSlider {...slider} text={percent === 0 ? 'Off' : `${percent}%`} />;
}
