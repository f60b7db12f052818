import { scheme } from '../../../config/widgets.json';
import { Button } from '../ui/index.js';

const isPhone = /Android|iPhone|iPad/.test(navigator.userAgent);

/** For a link that the phone did not hand to the app by itself. */
export function OpenInApp({ code }) {
  if (!isPhone) return null;
  const open = () => window.location.assign(`${scheme}://s/${code}`);
  return <Button variant="text" icon="open-outline" label="Open in the app" onPress={open} />;
}
