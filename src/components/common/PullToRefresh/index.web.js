import {useRef, useState} from 'react';
import {View} from 'react-native';
import {Spinner} from '../core/Spinner';
import {styles} from './style';

const FULL_PULL = 100;
const SPINNER_TRAVEL = 24;

/** React Native's own control does nothing in a browser. `children` is the scrolling list. */
export function PullToRefresh({refreshing, onRefresh, style, children}) {
  const startY = useRef(null);
  const [pulled, setPulled] = useState(0);
  const shown = refreshing ? 1 : pulled;

  function start({currentTarget, touches}) {
    const atTop = currentTarget.firstChild.scrollTop <= 0;
    startY.current = atTop ? touches[0].clientY : null;
  }

  function move({touches}) {
    if (startY.current !== null) {
      const share = (touches[0].clientY - startY.current) / FULL_PULL;
      setPulled(Math.min(1, Math.max(0, share)));
    }
  }

  function release() {
    if (pulled === 1) {
      onRefresh();
    }
    setPulled(0);
  }

  return (
    <View
      onTouchStart={start}
      onTouchMove={move}
      onTouchEnd={release}
      onTouchCancel={() => setPulled(0)}
      style={[styles.frame, style]}>
      {children}
      {shown > 0 && (
        <View
          style={[styles.disc, {opacity: shown, top: shown * SPINNER_TRAVEL}]}>
          <Spinner />
        </View>
      )}
    </View>
  );
}
