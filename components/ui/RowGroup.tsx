import { Children, Fragment, isValidElement, type ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { Card } from "./Card";
import { Divider } from "./Divider";

type RowGroupProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** A card with a divider between its children. Renders nothing when it has none. */
export function RowGroup({ children, style }: RowGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Card padding="none" style={style}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
