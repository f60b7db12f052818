import { useDispatch } from 'react-redux';
import { movePortfolio } from '../../services/library/edits';
import { IconButton, Row, Section } from '../ui';

export function ReorderList({ portfolios }) {
  const dispatch = useDispatch();
  const arrow = ({ id, name }, direction, to) => (
    <IconButton
      icon={`arrow-${direction}`}
      label={`Move ${name} ${direction}`}
      disabled={!portfolios[to]}
      onPress={() => dispatch(movePortfolio(id, to))}
    />
  );
  return (
    <Section title="Order" note="Radio Mode plays your portfolios in this order.">
      {portfolios.map((portfolio, index) => (
        <Row
          key={portfolio.id}
          label={portfolio.name}
          trailing={
            <>
              {arrow(portfolio, 'up', index - 1)}
              {arrow(portfolio, 'down', index + 1)}
            </>
          }
        />
      ))}
    </Section>
  );
}
