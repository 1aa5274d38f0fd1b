import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { pressedStyle, spacing } from '../../theme';
import Badge from '../Badge';
import Card from '../Card';
import MoreButton from '../MoreButton';
import TemplateSummary from './TemplateSummary';

const TemplateCard = ({ template, isDefault, canDelete, onEdit, onDuplicate, onDelete }) => {
  const { t } = useTranslation('reports');
  const { name } = template;

  const actions = [
    { icon: 'create-outline', label: t('common:actions.edit'), onPress: onEdit },
    { icon: 'copy-outline', label: t('templates.duplicate'), onPress: onDuplicate },
    {
      icon: 'trash-outline',
      label: t('common:actions.delete'),
      description: canDelete ? undefined : t('templates.lastTemplate'),
      isDestructive: true,
      isDisabled: !canDelete,
      confirmation: {
        title: t('templates.deleteTitle', { name }),
        message: t('templates.deleteMessage'),
        confirmLabel: t('templates.deleteConfirm'),
      },
      onPress: onDelete,
    },
  ];

  return (
    <Card style={styles.card}>
      <Pressable
        role="button"
        onPress={onEdit}
        style={({ pressed }) => [styles.summary, pressed && pressedStyle]}
      >
        <TemplateSummary template={template}>
          {isDefault && (
            <Badge tone="primary" label={t('templates.default')} style={styles.badge} />
          )}
        </TemplateSummary>
      </Pressable>
      <MoreButton title={name} label={t('templates.actions', { name })} actions={actions} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: spacing.xs },
  summary: { flex: 1, flexDirection: 'row', padding: spacing.md, paddingRight: 0 },
  badge: { alignSelf: 'flex-start', marginTop: 2 },
});

export default TemplateCard;
