import PhotoSheet from '@/components/app/PhotoSheet';
import { useMenuImageUpload } from '@/hooks/editors/useMenuItemRecords';
import { NO_IMAGE } from '@/lib/editors/optionGroups';
import type { MenuImageValues } from '@/types/optionValues';

/** The size at which the server stores a menu image. */
const PHOTO_WIDTH = 840;

interface MenuPhotoSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  image: MenuImageValues;
  onChange: (image: MenuImageValues) => void;
}

export default function MenuPhotoSheet({ image, onChange, ...sheetProps }: MenuPhotoSheetProps) {
  const uploadImage = useMenuImageUpload();
  return (
    <PhotoSheet
      {...sheetProps}
      maxWidth={PHOTO_WIDTH}
      hasPhoto={image.imageName !== null}
      savePhoto={async (photo) => onChange(photo ? await uploadImage(photo) : NO_IMAGE)}
    />
  );
}
