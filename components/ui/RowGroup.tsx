import { Children, Fragment, isValidElement, type ReactNode } from "react";

import { Card } from "./Card";
import { Divider } from "./Divider";

/** A card with a divider between its children. Renders nothing when it has none. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Card padding="none">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
