import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { Axis } from '../../domain/places/coordinateInput';
import { FormTextField } from '../forms/FormTextField';
import { Notice } from '../ui/Notice';
import type { CoordinateForm } from './useCoordinateForm';

/** The decimal keypads lack a minus sign, and Android's numeric one drops the letters of a pasted text. */
const KEYBOARD_TYPE = Platform.select({ ios: 'numbers-and-punctuation', default: 'default' } as const);

export function CoordinateFields({ form }: { form: CoordinateForm }) {
  const { t } = useTranslation('location');

  function getFieldProps(axis: Axis) {
    return {
      control: form.control,
      name: axis,
      label: t(`coordinates.${axis}.label`),
      hint: t(`coordinates.${axis}.hint`),
      keyboardType: KEYBOARD_TYPE,
      autoCorrect: false,
      onChangeText: (text: string) => form.changeText(axis, text),
    };
  }

  return (
    <>
      <FormTextField
        {...getFieldProps('lat')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('lon')}
      />
      <FormTextField
        {...getFieldProps('lon')}
        returnKeyType="done"
        onSubmitEditing={form.submitCoordinates}
      />
      <Notice icon="content-paste" message={t('coordinates.intro')} />
    </>
  );
}
