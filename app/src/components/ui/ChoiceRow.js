import { Icon } from './Icon';
import { Row } from './Row';

/** One option of a list whose parent has the role `radiogroup`. */
export function ChoiceRow({ chosen, ...row }) {
  return (
    <Row
      {...row}
      role="radio"
      aria-checked={chosen}
      trailing={
        <Icon
          name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
          color={chosen ? 'brand' : 'outline'}
        />
      }
    />
  );
}
