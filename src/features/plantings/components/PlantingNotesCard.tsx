import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Planting } from '../../../domain/records/planting';
import { NoteSheet } from '../../../shared/plantings/NoteSheet';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { SectionHeading } from '../../../shared/ui/SectionHeading';
import { savePlantingNotes } from '../../../store/plantingActions';

export function PlantingNotesCard({ planting: { id, notes } }: { planting: Planting }) {
  const { t } = useTranslation('plantings');
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <SectionHeading
        title={t('page.notes')}
        action={{ label: t(notes ? 'page.editNotes' : 'page.addNotes'), onPress: () => setIsEditing(true) }}
      />
      <Card>
        <AppText tone={notes ? 'default' : 'secondary'}>{notes || t('page.noNotes')}</AppText>
      </Card>
      {isEditing && (
        <NoteSheet
          title={t('page.notes')}
          notes={notes}
          saveNotes={(context, text) => savePlantingNotes(context, id, text)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
