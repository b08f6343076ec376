import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import LocateButton from '@/components/catalog/LocateButton';
import StoreMap from '@/components/catalog/StoreMap';
import { FieldGroup, TextField, useBoundField } from '@/components/shared';
import { useMapViewport } from '@/hooks/catalog/useMapViewport';
import type { Coordinates } from '@/lib/device/types';
import {
  COORDINATE_RANGES,
  type CoordinateAxis,
  formatCoordinate,
  parseCoordinate,
  parsePastedPoint,
  parsePoint,
} from '@/lib/editors/coordinates';
import type { StoreValues } from '@/lib/editors/storeValues';

import FieldRow from '../FieldRow';
import type { EditorForm } from '../useEditorForm';

const AXES = ['lat', 'lng'] as const;
/** Close enough to place the pin, and wide enough to show part of a delivery area. */
const PIN_ZOOM = 13;

interface CoordinateInputProps {
  axis: CoordinateAxis;
  onChangeText: (text: string) => void;
}

function CoordinateInput({ axis, onChangeText }: CoordinateInputProps) {
  const { t } = useTranslation();
  const { value, error } = useBoundField<string>();
  return (
    <TextField
      label={t(`admin.audit.fields.${axis}`)}
      inputMode="decimal"
      value={value}
      error={error}
      onChangeText={onChangeText}
    />
  );
}

/** The pin and the typed coordinates, each of which updates the other. */
export default function LocationFields({ form }: { form: EditorForm<StoreValues> }) {
  const { t } = useTranslation();
  const lat = useStore(form.store, ({ values }) => values.lat);
  const lng = useStore(form.store, ({ values }) => values.lng);
  const radiusM = useStore(
    form.store,
    ({ values }) => values.hasDelivery && values.deliveryRadiusM,
  );
  const point = parsePoint({ lat, lng });
  const { viewport, setViewport } = useMapViewport(point && { center: point, zoom: PIN_ZOOM });

  function placePin(newPoint: Coordinates) {
    for (const axis of AXES) form.setFieldValue(axis, formatCoordinate(newPoint[axis]));
  }

  function placeAndCenterPin(newPoint: Coordinates) {
    placePin(newPoint);
    setViewport({ center: newPoint, zoom: PIN_ZOOM });
  }

  function changeCoordinate(axis: CoordinateAxis, text: string) {
    const pastedPoint = parsePastedPoint(text);
    if (pastedPoint) return placeAndCenterPin(pastedPoint);
    form.setFieldValue(axis, text);
    const typedPoint = parsePoint({ lat, lng, [axis]: text });
    if (typedPoint) setViewport({ center: typedPoint, zoom: PIN_ZOOM });
  }

  function validateCoordinate(axis: CoordinateAxis, text: string) {
    if (parseCoordinate(text, axis) !== null) return undefined;
    return t('editors.form.outOfRange', COORDINATE_RANGES[axis]);
  }

  return (
    <>
      <FieldGroup hint={t('editors.stores.pinHint')}>
        <StoreMap
          viewport={viewport}
          chosenPoint={point}
          circles={point && radiusM ? [{ id: 'delivery', ...point, radiusM }] : []}
          onMapPress={placePin}
          className="h-56 rounded-card"
        />
        <View className="absolute bottom-3 right-3">
          <LocateButton onLocate={placeAndCenterPin} />
        </View>
      </FieldGroup>
      <FieldRow>
        {AXES.map((axis) => (
          <form.AppField
            key={axis}
            name={axis}
            validators={{ onSubmit: ({ value }) => validateCoordinate(axis, value) }}
          >
            {() => (
              <CoordinateInput axis={axis} onChangeText={(text) => changeCoordinate(axis, text)} />
            )}
          </form.AppField>
        ))}
      </FieldRow>
    </>
  );
}
