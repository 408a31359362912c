import {Button, OfflineBanner, SheetBody} from '../../../common';
import {OfferList} from '../OfferList';

export function OfferSheet({title, message, kinds, close}) {
  return (
    <SheetBody title={title} message={message}>
      <OfflineBanner detail="Go online to buy." />
      <OfferList kinds={kinds} onBought={() => close(true)} />
      <Button kind="quiet" label="Not now" onPress={() => close()} />
    </SheetBody>
  );
}
