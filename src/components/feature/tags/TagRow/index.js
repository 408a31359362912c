import {useGoTo} from '../../../../hooks/useGoTo';
import {useTagMenu} from '../../../../hooks/useTagMenu';
import {ROUTES} from '../../../../navigator/config/routeNames';
import {countOf} from '../../../../utils/archive/wording';
import {Avatar, Card, IconButton, Row} from '../../../common';
import {styles} from './style';

export function TagRow({tag}) {
  const goTo = useGoTo();
  const showMenu = useTagMenu();
  return (
    <Card style={styles.card}>
      <Row
        leading={<Avatar icon="tag-outline" size={40} />}
        title={tag.name}
        detail={countOf(tag.count, 'recording')}
        onPress={() => goTo(ROUTES.RecordingGroup, {tagId: tag.id})}
        trailing={
          <IconButton
            icon="dots-vertical"
            label={`Options for ${tag.name}`}
            onPress={() => showMenu(tag)}
          />
        }
      />
    </Card>
  );
}
