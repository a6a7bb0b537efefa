import { useTranslation } from 'react-i18next';
import { MenuSheet, showErrorToast, type IconName } from '../../components/ui';
import { pickPhoto, type PhotoSource } from '../pick';

type PhotoSourceSheetProps = {
  title: string;
  onPicked: (uri: string) => void;
  /** Given when there is a photo to remove. */
  onRemove?: () => void;
  onClose: () => void;
};

export function PhotoSourceSheet({ title, onPicked, onRemove, onClose }: PhotoSourceSheetProps) {
  const { t } = useTranslation();
  const createItem = (source: PhotoSource, icon: IconName) => ({
    title: t(`photos.${source}`),
    icon,
    onPress: () => void pickPhoto(source).then((uri) => uri && onPicked(uri), showErrorToast),
  });
  return (
    <MenuSheet
      title={title}
      onClose={onClose}
      items={[
        createItem('library', 'images-outline'),
        createItem('camera', 'camera-outline'),
        createItem('file', 'folder-open-outline'),
        onRemove && {
          title: t('photos.remove'),
          icon: 'trash-outline',
          danger: true,
          onPress: onRemove,
        },
      ]}
    />
  );
}
