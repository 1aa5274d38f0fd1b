import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isApproximate } from '../../services/capture/locationFix';
import { colors, spacing } from '../../theme';
import { formatDateTime } from '../../utils/formatDate';
import { joinDetails } from '../../utils/formatList';
import { formatAccuracy, formatCoordinates } from '../../utils/formatLocation';
import AppText from '../AppText';
import Banner from '../Banner';
import IconCircle from '../IconCircle';

const describeLocationSource = (t, evidence) => {
  if (evidence.locationSource === 'none') return t('detail.notOnMap');
  if (evidence.locationSource === 'manual') return t('location.manual');
  if (evidence.isLocationMocked) return t('location.mocked');
  return joinDetails([
    t('detail.gps'),
    evidence.accuracyM !== null && formatAccuracy(evidence.accuracyM),
    isApproximate(evidence) && t('detail.approximate'),
  ]);
};

// The server confirms a photo only if it matches the hash that was computed at capture.
const describeReceipt = (t, { receivedAt, photoCount, uploadedPhotoCount }) => {
  if (!receivedAt) {
    return {
      icon: 'phone-portrait-outline',
      title: t('detail.onPhone'),
      detail: t('detail.onPhoneDetail'),
    };
  }
  const detail = t('detail.received', { time: formatDateTime(receivedAt) });
  if (uploadedPhotoCount < photoCount) {
    const title = t('detail.photosOutstanding', { count: photoCount - uploadedPhotoCount });
    return { icon: 'cloud-upload-outline', title, detail };
  }
  const title = t(photoCount ? 'detail.photosVerified' : 'detail.onServer', { count: photoCount });
  return { icon: 'shield-checkmark-outline', title, detail };
};

/** Where, when and by whom a record was captured, and when the server received it. */
const EvidenceFacts = ({ evidence }) => {
  const { t } = useTranslation('evidence');

  const facts = [
    {
      icon: 'location-outline',
      tone: evidence.isLocationMocked || isApproximate(evidence) ? 'warning' : 'primary',
      title: formatCoordinates(evidence),
      detail: describeLocationSource(t, evidence),
    },
    {
      icon: 'time-outline',
      tone: evidence.hasImpossibleCaptureTime ? 'warning' : 'primary',
      title: formatDateTime(evidence.capturedAt),
      detail: t('detail.capturedBy', { name: evidence.authorName ?? t('unknownUser') }),
    },
    describeReceipt(t, evidence),
  ];

  return (
    <View style={styles.facts}>
      {facts.map(({ icon, tone, title, detail }) => (
        <View key={icon} accessible style={styles.fact}>
          <IconCircle icon={icon} tone={tone} />
          <View style={styles.texts}>
            <AppText variant="bodyMedium" selectable>
              {title}
            </AppText>
            <AppText variant="meta" color={colors.textSecondary}>
              {detail}
            </AppText>
          </View>
        </View>
      ))}
      {[evidence, ...evidence.photos].some(({ isLocationMocked }) => isLocationMocked) && (
        <Banner
          tone="warning"
          title={t(evidence.isLocationMocked ? 'detail.mockedTitle' : 'detail.mockedPhotoTitle')}
          message={t('location.mockedMessage')}
        />
      )}
      {evidence.hasImpossibleCaptureTime && (
        <Banner
          tone="warning"
          title={t('detail.impossibleTimeTitle')}
          message={t('detail.impossibleTimeMessage')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  facts: { gap: spacing.md },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});

export default EvidenceFacts;
