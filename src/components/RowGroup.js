import { Children, Fragment } from 'react';
import Card from './Card';
import Divider from './Divider';

/** A card of rows with a divider between each two. */
const RowGroup = ({ children }) => (
  <Card padding="rows">
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ))}
  </Card>
);

export default RowGroup;
