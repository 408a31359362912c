import {useContext, useEffect} from 'react';
import {OpenSheetContext, OwnSheetContext} from '../context/SheetContext';

/** `openSheet(key, props)` resolves with the sheet's result once it has closed. */
export const useSheet = () => useContext(OpenSheetContext);

/** Makes the surrounding sheet ask before it is dismissed. */
export function useUnsavedText(unsaved) {
  const sheet = useContext(OwnSheetContext);
  useEffect(() => {
    sheet.unsaved = unsaved;
  }, [sheet, unsaved]);
}
