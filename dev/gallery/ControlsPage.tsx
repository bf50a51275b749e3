import { Avatar } from "@/components/ui/Avatar";
import { Badge } from "@/components/ui/Badge";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { IconButton } from "@/components/ui/IconButton";

import { ignorePress, Row, TONES } from "./layout";

const BUTTON_VARIANTS = ["primary", "secondary", "inverse", "danger", "link"] as const;
const ICON_BUTTON_VARIANTS = ["outlined", "inset", "plain", "accent", "brand", "overlay"] as const;
const NAMES = [
  "Rūta Kazlauskaitė",
  "Jonas Petraitis",
  "Marta Balčiūnė",
  "Eglė Vaitkutė",
  "Tomas Stankus",
];

export function ControlsPage() {
  return (
    <>
      <Button label="Clock in" icon="log-in" size="large" onPress={ignorePress} />
      <Button
        label="Next: Empty the floor robot"
        trailingIcon="arrow-right"
        variant="secondary"
        onPress={ignorePress}
      />
      <Row>
        {BUTTON_VARIANTS.map((variant) => (
          <Button
            key={variant}
            label={variant}
            variant={variant}
            size="small"
            onPress={ignorePress}
          />
        ))}
        <Button label="loading" size="small" loading onPress={ignorePress} />
        <Button label="disabled" size="small" disabled onPress={ignorePress} />
      </Row>
      <Row>
        <Chip icon="clock" label="Due 09:30" />
        <Chip icon="users" label="Barista" />
        <Chip label="Everyone" trailingIcon="chevron-down" onPress={ignorePress} />
      </Row>
      <Card>
        <Row>
          {ICON_BUTTON_VARIANTS.map((variant) => (
            <IconButton
              key={variant}
              icon="arrow-up"
              label={variant}
              variant={variant}
              onPress={ignorePress}
            />
          ))}
          <IconButton
            icon="arrow-up"
            label="disabled"
            variant="accent"
            disabled
            onPress={ignorePress}
          />
          {NAMES.map((name) => (
            <Avatar key={name} name={name} size="medium" />
          ))}
          {TONES.map((tone) => (
            <Badge key={tone} tone={tone} icon="check" label={tone} />
          ))}
        </Row>
      </Card>
      {TONES.map((tone) => (
        <Banner key={tone} tone={tone} message={`A banner in the ${tone} tone.`} />
      ))}
      <Banner
        tone="danger"
        title="Not refreshed"
        message="Can't reach the server."
        action={{ label: "Retry", onPress: ignorePress }}
      />
    </>
  );
}
