import { useState } from "react";

import { Avatar } from "@/components/ui/Avatar";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { StackHeader } from "@/components/ui/StackHeader";
import { Stepper } from "@/components/ui/Stepper";

import { ignorePress } from "./layout";

export function RowsPage() {
  const [isOn, setIsOn] = useState(true);
  const [isChecked, setIsChecked] = useState(true);
  const [radiusMeters, setRadiusMeters] = useState(100);
  return (
    <>
      <Card padding="none">
        <StackHeader title="Open the espresso bar" subtitle="5 comments" onBack={ignorePress} />
      </Card>
      <SectionHeader
        title="Finished today"
        action={{ label: "Hours report", onPress: ignorePress }}
      />
      <RowGroup>
        <ListRow
          leading={<Avatar name="Rūta Kazlauskaitė" />}
          title="Rūta Kazlauskaitė"
          subtitle="Since 06:38"
          trailing={<Badge tone="success" icon="clock" label="2 h 14" />}
        />
        <ListRow
          leading={<Avatar name="Tomas Stankus" />}
          title="Tomas Stankus"
          subtitle="04:30 – 08:30"
          trailing={<Badge icon="edit-2" label="Manual" />}
          value="4 h 00"
          emphasizeValue
        />
        <ListRow
          leading={<Avatar icon="users" />}
          title="Managers"
          subtitle="2 people"
          selected
          onPress={ignorePress}
        />
        <ListRow
          leading={<Avatar name="Marta Balčiūnė" size="large" brand />}
          title="Marta Balčiūnė"
          subtitle="Owner · Linden Coffee"
          onPress={ignorePress}
        />
      </RowGroup>
      <SectionHeader title="Manage" />
      <RowGroup>
        <ListRow icon="inbox" iconTone="brand" title="Questions" count={2} onPress={ignorePress} />
        <ListRow icon="users" title="Assigned to" value="Barista" onPress={ignorePress} />
        <ListRow
          icon="check-square"
          title="Kontrolinis sąrašas"
          value="Kavos malūnėlio priežiūra"
          onPress={ignorePress}
        />
        <ListRow icon="camera" title="Photo required" toggle={{ value: isOn, onChange: setIsOn }} />
        <ListRow
          icon="bell"
          title="Notifications"
          disabled
          toggle={{ value: false, onChange: setIsOn }}
        />
        <ListRow
          title="Radius"
          action={
            <Stepper
              label="Radius"
              value={radiusMeters}
              min={25}
              max={1000}
              step={25}
              formatValue={(meters) => `${meters} m`}
              onChange={setRadiusMeters}
            />
          }
        />
        <ListRow icon="log-out" title="Sign out" destructive onPress={ignorePress} />
      </RowGroup>
      <RowGroup>
        <ListRow
          title="Flush both group heads"
          subtitle="Jonas · 08:41"
          checkbox={{ value: isChecked, onChange: setIsChecked }}
        />
        <ListRow
          title="Dial in the grinder"
          trailing={<Badge tone="warning" label="Required" />}
          checkbox={{ value: !isChecked, onChange: (value) => setIsChecked(!value) }}
        />
      </RowGroup>
    </>
  );
}
