import { useNavigation } from '@react-navigation/native'
import type { Entry } from '@voice-do-diary/core/model'
import { useTranslation } from 'react-i18next'
import { Button, ButtonBar, Icon, IconButton, Text } from '@/components'
import { CaptureArea } from '@/features/capture'
import { radius, themedStyles, useTheme } from '@/theme'

export function EntryButtons({
  entry: { id, kind, status },
}: {
  entry: Entry
}) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles()
  const { largeText } = useTheme()
  const focus = {
    icon: 'timer',
    label: t('entries.focus'),
    onPress: () => navigation.navigate('Focus', { taskId: id }),
  } as const
  return (
    <ButtonBar>
      <CaptureArea
        target={{ as: kind, entryId: id }}
        label={t('recordings.add')}
        hint={t('capture.holdHint')}
        style={styles.memo}
      >
        <Icon name="mic" size={18} color="brand" />
        <Text variant="button" color="brand" centered style={styles.label}>
          {t('recordings.add')}
        </Text>
      </CaptureArea>
      {kind === 'task' &&
        status === 'open' &&
        (largeText ? (
          <IconButton {...focus} color="ink" size={26} style={styles.square} />
        ) : (
          <Button {...focus} look="neutral" style={styles.focus} />
        ))}
    </ButtonBar>
  )
}

const useStyles = themedStyles((colors) => ({
  memo: {
    flex: 1,
    minHeight: 50,
    padding: 8,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    backgroundColor: colors.brandTint,
  },
  label: { flexShrink: 1 },
  focus: { paddingHorizontal: 18 },
  square: {
    width: 56,
    height: 'auto',
    borderRadius: radius.control,
    backgroundColor: colors.panel,
  },
}))
