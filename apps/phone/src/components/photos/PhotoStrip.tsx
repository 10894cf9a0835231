import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/hooks/useTranslation';
import type { PhotoOrigin } from '@/services/device/photoPicking';
import { useAppDispatch } from '@/store';
import { addPhotos, type AddProblem } from '@/store/photos/photoQueue';
import { radius, space, usePalette } from '@/theme';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Tappable } from '../Tappable';
import { Photo } from './Photo';
import { PhotoUploadStatus } from './PhotoUploadStatus';
import { UploadMark } from './UploadMark';

const origins = [
  { origin: 'camera', icon: Camera },
  { origin: 'library', icon: Images },
] as const;

interface Props {
  value: readonly string[];
  onChange: (photoKeys: string[]) => void;
  max: number;
  /** Other people's photos, which are counted and shown but cannot be removed. */
  fixedKeys?: readonly string[];
}

/** The form field for photos. */
export function PhotoStrip({ value, onChange, max, fixedKeys = [] }: Props) {
  const { t } = useTranslation();
  const { surface } = usePalette();
  const dispatch = useAppDispatch();
  const [picking, setPicking] = useState<PhotoOrigin>();
  const [problem, setProblem] = useState<AddProblem>();
  // The form may change while the picker is open.
  const latest = useRef({ value, onChange });
  useEffect(() => void (latest.current = { value, onChange }));

  async function add(origin: PhotoOrigin) {
    setPicking(origin);
    const added = await dispatch(addPhotos(origin, max - value.length));
    setPicking(undefined);
    setProblem(added.problem);
    if (added.keys.length > 0) latest.current.onChange([...latest.current.value, ...added.keys]);
  }

  return (
    <View style={styles.field}>
      <Row spread>
        <AppText variant="captionStrong">{t('photos.title')}</AppText>
        <AppText variant="caption" tone="muted">
          {t('photos.used', { used: value.length, max })}
        </AppText>
      </Row>
      {value.length > 0 && (
        <Row wrap>
          {value.map((key, index) => (
            <View key={key}>
              <Photo
                photoKey={key}
                label={t('photos.position', { number: index + 1, total: value.length })}
                style={styles.photo}
              />
              <UploadMark photoKey={key} />
              {!fixedKeys.includes(key) && (
                <Tappable
                  aria-label={t('photos.remove', { number: index + 1 })}
                  onPress={() => {
                    setProblem(undefined);
                    onChange(value.filter((other) => other !== key));
                  }}
                  style={styles.remove}
                >
                  <View style={[styles.cross, { backgroundColor: surface }]}>
                    <Icon glyph={X} size={16} />
                  </View>
                </Tappable>
              )}
            </View>
          ))}
        </Row>
      )}
      {value.length < max && (
        <Row wrap>
          {origins.map(({ origin, icon }) => (
            <Button
              key={origin}
              compact
              kind="outline"
              icon={icon}
              label={t(`photos.from.${origin}`)}
              busy={picking === origin}
              disabled={picking !== undefined && picking !== origin}
              onPress={() => void add(origin)}
              style={styles.add}
            />
          ))}
        </Row>
      )}
      {problem && <Banner tone="warning" message={t(`photos.problem.${problem}`, { max })} />}
      <PhotoUploadStatus photoKeys={value} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  photo: { width: 112, height: 112, borderRadius: radius.control },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cross: { padding: 6, borderRadius: radius.control },
  add: { flexGrow: 1, flexShrink: 1 },
});
