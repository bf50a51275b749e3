import { useFonts } from "expo-font";
import { useState, type CSSProperties } from "react";

import { fontAssets } from "@/lib/fonts";
import { colors, fonts } from "@/lib/theme";

import { ChoiceGroup } from "./ChoiceGroup";
import { DeviceChoices } from "./DeviceChoices";
import { LoginChoices } from "./LoginChoices";

const PHONE_SIZES = [
  { label: "390 × 844", value: { width: 390, height: 844 } },
  { label: "320 × 640", value: { width: 320, height: 640 } },
] as const;

const VIEWS = [
  { label: "App", value: "" },
  { label: "App without a map", value: "&noMap" },
  { label: "Component gallery", value: "&gallery" },
];

const THEME_VARIABLES = {
  "--background": colors.inset,
  "--card": colors.card,
  "--outline": colors.outline,
  "--brand": colors.brand,
  "--text": colors.text,
  "--text-secondary": colors.textSecondary,
  "--font": fonts.medium,
  "--heading-font": fonts.bold,
} as CSSProperties;

export function ControlPage() {
  useFonts(fontAssets);
  const [size, setSize] = useState<{ width: number; height: number }>(PHONE_SIZES[0].value);
  const [view, setView] = useState("");
  const [launchCount, setLaunchCount] = useState(0);
  const restartApp = () => setLaunchCount((count) => count + 1);

  return (
    <main className="control-page" style={THEME_VARIABLES}>
      <iframe
        key={launchCount}
        title="Phone"
        src={`?frame${view}&${window.location.search.slice(1)}`}
        style={size}
      />
      <div className="controls">
        <h1>Crewmark preview</h1>
        <LoginChoices onChange={restartApp} />
        <DeviceChoices />
        <ChoiceGroup title="Screen" choices={PHONE_SIZES} value={size} onChange={setSize} />
        <ChoiceGroup title="Show" choices={VIEWS} value={view} onChange={setView} />
        <button onClick={restartApp}>Restart the app</button>
      </div>
    </main>
  );
}
