import { useState } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { IconText } from "@/components/ui/IconText";
import { type PinFix, usePinLocator } from "@/hooks/geofence/use-pin-locator";
import { useAdapters } from "@/lib/adapters/context";
import type { Coordinates } from "@/lib/adapters/types";
import { formatCoordinates, parseCoordinates } from "@/lib/coordinates";
import { formatDistance } from "@/lib/format";
import type { LocationFormValues } from "@/lib/location-form";

import { ZoneMap } from "./ZoneMap";

/** The map, "Use my position" and the text field all edit the form's `coordinates` text. */
export function PinFields({ control }: { control: Control<LocationFormValues> }) {
  const { t, i18n } = useTranslation();
  const { MapView, openSettings, location } = useAdapters();
  const { field } = useController({ control, name: "coordinates" });
  const radiusM = useWatch({ control, name: "radiusM" });
  const [fix, setFix] = useState<PinFix | null>(null);
  const movePin = (pin: Coordinates) => field.onChange(formatCoordinates(pin));
  const { startLocating, isLocating, failure } = usePinLocator((newFix) => {
    setFix(newFix);
    movePin(newFix);
  });
  const settingsAction = {
    label: t("common.openSettings"),
    onPress: () =>
      (failure === "servicesOff" ? location.openServicesSettings() : openSettings()).catch(
        console.warn,
      ),
  };

  return (
    <>
      <ZoneMap
        pin={parseCoordinates(field.value)}
        radiusM={radiusM}
        position={fix}
        onPinChange={movePin}
      />
      {fix && field.value === formatCoordinates(fix) ? (
        <IconText icon="check-circle" tone="success">
          {t("geofence.positionSet", { accuracy: formatDistance(fix.accuracyM, i18n.language) })}
        </IconText>
      ) : (
        MapView && <IconText icon="move">{t("geofence.mapHint")}</IconText>
      )}
      <Button
        variant="secondary"
        icon="crosshair"
        label={t("geofence.useMyPosition")}
        loading={isLocating}
        onPress={startLocating}
      />
      {failure && (
        <Banner
          message={t(`geofence.positionError.${failure}`)}
          action={failure === "noFix" ? undefined : settingsAction}
        />
      )}
      <FormTextField
        control={control}
        name="coordinates"
        label={t("geofence.coordinates")}
        hint={t("geofence.coordinatesHint")}
        placeholder={t("geofence.coordinatesPlaceholder")}
        // The decimal keypad has neither a minus sign nor a space.
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        autoComplete="off"
      />
    </>
  );
}
