import {ConfirmSheet} from '../components/common/ConfirmSheet';
import {MenuSheet} from '../components/common/MenuSheet';
import {PromptSheet} from '../components/common/PromptSheet';
import {ForfeitSheet} from '../components/feature/billing/ForfeitSheet';
import {OfferSheet} from '../components/feature/billing/OfferSheet';

/** Each gets the props it was opened with, `close(result)` and `dismiss()`. */
export const SHEETS = {
  confirm: ConfirmSheet,
  forfeit: ForfeitSheet,
  menu: MenuSheet,
  offers: OfferSheet,
  prompt: PromptSheet,
};
