import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { parseCoordinate, splitCoordinatePair, type Axis } from '../../domain/places/coordinateInput';
import type { Coordinates } from '../../domain/records/garden';
import { i18n } from '../../i18n/i18n';

function createCoordinateSchema(axis: Axis) {
  return z.string().transform((text, context) => {
    const result = parseCoordinate(text, axis);
    if ('errorCode' in result) {
      context.addIssue({
        code: 'custom',
        message: i18n.t(`location:coordinates.${axis}.${result.errorCode}`),
      });
      return z.NEVER;
    }
    return result.value;
  });
}

const coordinatesSchema = z.object({
  lat: createCoordinateSchema('lat'),
  lon: createCoordinateSchema('lon'),
});

export function useCoordinateForm(onSubmit: (coordinates: Coordinates) => void) {
  const { control, formState, getValues, handleSubmit, setFocus, setValue } = useForm({
    resolver: zodResolver(coordinatesSchema),
    defaultValues: { lat: '', lon: '' },
  });
  const setOptions = { shouldValidate: formState.isSubmitted };

  function distributePair(text: string): void {
    const pair = splitCoordinatePair(text);
    if (pair) {
      setValue('lat', pair.lat, setOptions);
      setValue('lon', pair.lon, setOptions);
    }
  }

  function changeText(axis: Axis, text: string): void {
    // A pair that is being typed is split on submit, since "53.8, -1" is already a pair.
    const isPaste = Math.abs(text.length - getValues(axis).length) > 1;
    setValue(axis, text, setOptions);
    if (isPaste) {
      distributePair(text);
    }
  }

  function submitCoordinates(): Promise<void> {
    distributePair(getValues('lat'));
    distributePair(getValues('lon'));
    return handleSubmit(onSubmit)();
  }

  return { control, changeText, setFocus, submitCoordinates };
}

export type CoordinateForm = ReturnType<typeof useCoordinateForm>;
