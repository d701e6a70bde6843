import { limits } from '@waterops/domain';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { ButtonRow, Field, PushButton } from '../../../shared/components';
import type { PhotoInput } from '../hooks/usePhotoInput';
import { PhotoStrip } from './PhotoStrip';

interface PhotoFieldProps {
  photos: PhotoInput;
}

const sources = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
] as const;

export function PhotoField({ photos }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { ids, problem } = photos;
  return (
    <Field
      label={t('photos.label')}
      hint={t('photos.hint', limits)}
      error={problem && t(`photos.problem.${problem}`, limits)}
    >
      <PhotoStrip ids={ids} onRemove={photos.remove} />
      {ids.length < limits.photosPerItem && (
        <ButtonRow>
          {sources.map(({ source, icon }) => (
            <PushButton
              key={source}
              grow
              variant="outline"
              icon={icon}
              label={t(`photos.${source}`)}
              busy={photos.isAdding}
              onPress={() => photos.add(source)}
            />
          ))}
        </ButtonRow>
      )}
    </Field>
  );
}
