import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import type { Location } from "@/lib/api/types";
import { formatCoordinates } from "@/lib/coordinates";
import { formatDistance, formatHour } from "@/lib/format";
import { getGeofence } from "@/lib/geofence";

import { ZoneMap } from "./ZoneMap";

/** The settings as a manager sees them, read-only. */
export function LocationSummary({ location }: { location: Location }) {
  const { t, i18n } = useTranslation();
  const geofence = getGeofence(location);
  return (
    <>
      <Banner tone="accent" icon="lock" message={t("geofence.ownerOnly")} />
      {geofence && <ZoneMap pin={geofence} radiusM={geofence.radiusM} />}
      <RowGroup>
        <ListRow
          icon="map-pin"
          title={t("geofence.coordinates")}
          value={geofence ? formatCoordinates(geofence) : t("common.notSet")}
        />
        <ListRow
          icon="target"
          title={t("geofence.radius")}
          value={formatDistance(location.radiusM, i18n.language)}
        />
        <ListRow icon="globe" title={t("geofence.timezone")} value={location.timezone} />
        <ListRow
          icon="sunrise"
          title={t("geofence.dayStart")}
          value={formatHour(location.dayStartHour)}
        />
      </RowGroup>
    </>
  );
}
