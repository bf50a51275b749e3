import { useState } from "react";

import { Banner } from "@/components/ui/Banner";
import { BrandMark } from "@/components/ui/BrandMark";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Checkbox } from "@/components/ui/Checkbox";
import { IconText } from "@/components/ui/IconText";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { StatCard } from "@/components/ui/StatCard";
import { Text } from "@/components/ui/Text";
import { spacing, type TextVariant, typography } from "@/lib/theme";

import { ignorePress, Row } from "./layout";

export function CardsPage() {
  const [isDone, setIsDone] = useState(false);
  return (
    <>
      <Banner icon="wifi-off" message="Offline. 3 changes will send later." onPress={ignorePress} />
      <Card tone="brand" rings contentStyle={{ gap: spacing.sm }}>
        <Text variant="overline" tone="inverseSecondary">
          Off shift
        </Text>
        <Text variant="title" tone="inverse">
          Good morning, Rūta
        </Text>
        <Button label="Clock in" icon="log-in" variant="inverse" onPress={ignorePress} />
      </Card>
      <Card
        tone="success"
        rings
        action={<Button label="Clock out" size="small" disabled onPress={ignorePress} />}
      >
        <Text variant="overline" tone="success">
          On shift since 06:38
        </Text>
        <Text variant="display" tone="success" tabular>
          2 h 14
        </Text>
      </Card>
      <StatCard
        stats={[
          { label: "On shift", value: 3 },
          { label: "Finished", value: 2 },
          { label: "Worked today", value: "13 h 01" },
        ]}
      />
      <SectionHeader
        variant="heading"
        title="My tasks"
        detail="2 of 6 done"
        trailing={<ProgressBar label="Tasks done" value={2} max={6} />}
      />
      <SectionHeader title="Overdue" tone="danger" detail="after midnight" />
      <Card tone="danger" statusBar="danger" padding="compact" chevron onPress={ignorePress}>
        <Text variant="rowTitle" tone="danger">
          Check the milk delivery
        </Text>
        <Row>
          <IconText icon="clock" tone="danger" weight="semibold">
            08:30 · 22 min late
          </IconText>
          <IconText icon="camera">Photo</IconText>
        </Row>
      </Card>
      <Card
        statusBar="brand"
        padding="compact"
        onPress={ignorePress}
        action={<Checkbox shape="circle" label="Complete" checked={isDone} onChange={setIsDone} />}
      >
        <Text variant="rowTitle">Empty the floor robot</Text>
        <IconText icon="cpu">For Scrubber 1</IconText>
      </Card>
      <Card tone="brand">
        <BrandMark />
      </Card>
      <Card>
        {(Object.keys(typography) as TextVariant[]).map((variant) => (
          <Text key={variant} variant={variant}>
            {variant} ąčęėįšųūž
          </Text>
        ))}
      </Card>
    </>
  );
}
