import { useStore } from "zustand";

import { createDeviceControls } from "@/dev/adapters/controls";
import { getPositionAtDistance } from "@/dev/adapters/state";

import { ChoiceGroup } from "./ChoiceGroup";
import { deviceStore } from "./device-store";

const controls = createDeviceControls(deviceStore);

const POSITIONS = [
  ...[0, 60, 120, 400, 5000].map((distanceM) => ({
    label: `${distanceM} m`,
    value: getPositionAtDistance(distanceM),
  })),
  { label: "No fix", value: null },
];
const ACCURACIES = [
  ...[12, 60, 150].map((accuracyM) => ({ label: `± ${accuracyM} m`, value: accuracyM })),
  { label: "Unknown", value: null },
];
const PERMISSIONS = [
  { label: "Granted", value: "granted" },
  { label: "Not asked", value: "undetermined" },
  { label: "Approximate", value: "approximate" },
  { label: "Denied", value: "denied" },
  { label: "Blocked", value: "blocked" },
] as const;

function listBooleanChoices(trueLabel: string, falseLabel: string) {
  return [
    { label: trueLabel, value: true },
    { label: falseLabel, value: false },
  ];
}

export function DeviceChoices() {
  const state = useStore(deviceStore);
  return (
    <>
      <ChoiceGroup
        title="Distance from the demo pin"
        choices={POSITIONS}
        value={state.position}
        onChange={controls.setPosition}
      />
      <ChoiceGroup
        title="Accuracy"
        choices={ACCURACIES}
        value={state.accuracyM}
        onChange={controls.setAccuracy}
      />
      <ChoiceGroup
        title="Location permission"
        choices={PERMISSIONS}
        value={state.permissions.location}
        onChange={(status) => controls.setPermission("location", status)}
      />
      <div className="control-row">
        <ChoiceGroup
          title="Location services"
          choices={listBooleanChoices("On", "Off")}
          value={state.areLocationServicesEnabled}
          onChange={controls.setLocationServicesEnabled}
        />
        <ChoiceGroup
          title="Mocked position"
          choices={listBooleanChoices("Yes", "No")}
          value={state.isMocked}
          onChange={controls.setMocked}
        />
        <ChoiceGroup
          title="Network"
          choices={listBooleanChoices("Online", "Offline")}
          value={state.isOnline}
          onChange={controls.setOnline}
        />
      </div>
    </>
  );
}
