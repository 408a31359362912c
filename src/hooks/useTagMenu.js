import {useActionMenu} from './useActionMenu';
import {useTagActions} from './useTagActions';
import {useZipExport, ZIP_CONTENTS} from './useZipExport';

export function useTagMenu({onDeleted} = {}) {
  const openMenu = useActionMenu();
  const {promptRenameTag, confirmDeleteTag} = useTagActions();
  const exportZip = useZipExport();

  return tag =>
    openMenu(tag.name, [
      {
        label: 'Rename',
        icon: 'pencil-outline',
        run: () => promptRenameTag(tag),
      },
      tag.count > 0 && {
        label: 'Export as ZIP',
        detail: ZIP_CONTENTS,
        icon: 'folder-zip-outline',
        run: () => exportZip({tagId: tag.id}),
      },
      {
        label: 'Delete',
        icon: 'trash-can-outline',
        danger: true,
        run: async () => (await confirmDeleteTag(tag)) && onDeleted?.(),
      },
    ]);
}
