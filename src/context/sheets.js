import {ConfirmSheet} from '../components/common/ConfirmSheet';
import {MenuSheet} from '../components/common/MenuSheet';
import {PromptSheet} from '../components/common/PromptSheet';
import {CarrierCodesSheet} from '../components/feature/forwarding/CarrierCodesSheet';
import {NoticesSheet} from '../components/feature/notices/NoticesSheet';
import {DialCodeSheet} from '../components/feature/recorder/DialCodeSheet';
import {DevicesSheet} from '../components/feature/settings/DevicesSheet';
import {EmailSheet} from '../components/feature/settings/EmailSheet';
import {LeaveSheet} from '../components/feature/settings/LeaveSheet';
import {ForfeitSheet} from '../components/feature/billing/ForfeitSheet';
import {OfferSheet} from '../components/feature/billing/OfferSheet';
import {FiltersSheet} from '../components/feature/recordings/FiltersSheet';
import {TransferSheet} from '../components/feature/recordings/TransferSheet';
import {TagPickerSheet} from '../components/feature/tags/TagPickerSheet';

/** Each gets the props it was opened with, `close(result)` and `dismiss()`. */
export const SHEETS = {
  confirm: ConfirmSheet,
  filters: FiltersSheet,
  forfeit: ForfeitSheet,
  menu: MenuSheet,
  offers: OfferSheet,
  prompt: PromptSheet,
  carrierCodes: CarrierCodesSheet,
  devices: DevicesSheet,
  dialCode: DialCodeSheet,
  email: EmailSheet,
  leave: LeaveSheet,
  notices: NoticesSheet,
  tagPicker: TagPickerSheet,
  transfer: TransferSheet,
};
