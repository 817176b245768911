import { useId } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  Banner,
  Button,
  Card,
  ProgressBar,
  Sheet,
  Text,
  Tile,
} from '@/components'
import { useLiveQuery } from '@/db'
import { measureExport } from './contents'
import { useExport } from './useExport'

const MEGABYTE = 1e6
const GIGABYTE = 1e9

export function ExportSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation()
  const { progress, outcome, failed, shareFailed, start, share } = useExport()
  // Measuring reads every row, so it happens once each time the sheet opens.
  const size = useLiveQuery({
    key: ['exportSize', useId()],
    tables: [],
    read: measureExport,
  })
  const written = outcome?.status === 'written' ? outcome : null
  const absent = (written ?? size)?.absentRecordings
  const refused = failed || outcome?.status === 'noSpace'

  const amount = (bytes: number) =>
    bytes < GIGABYTE
      ? t('exporting.megabytes', { size: Math.ceil(bytes / MEGABYTE) })
      : t('exporting.gigabytes', {
          size: Math.ceil((10 * bytes) / GIGABYTE) / 10,
        })

  function status() {
    if (progress !== null)
      return t('exporting.progress', { percent: Math.round(progress * 100) })
    if (written) return t('exporting.ready', { size: amount(written.bytes) })
    return size ? t('exporting.about', { size: amount(size.bytes) }) : ' '
  }

  return (
    <Sheet
      title={t('exporting.title')}
      message={t('exporting.intro')}
      onClose={onClose}
    >
      <Card>
        <View style={styles.summary}>
          {written ? (
            <Tile icon="check" tone="green" />
          ) : (
            <Tile icon="file-archive" tone="brand" />
          )}
          <View style={styles.words}>
            <Text weight="medium">
              {size
                ? `${t('exporting.entries', { count: size.entries })}, ${t('exporting.recordings', { count: size.recordings })}`
                : t('exporting.counting')}
            </Text>
            <Text variant="meta" color="inkSoft" tabular>
              {status()}
            </Text>
          </View>
        </View>
        {progress !== null && (
          <ProgressBar label={t('exporting.title')} fraction={progress} />
        )}
      </Card>
      {!!absent && (
        <Banner
          icon="cloud-off"
          message={t('exporting.absent', { count: absent })}
        />
      )}
      {outcome?.status === 'noSpace' && (
        <Banner
          icon="hard-drive"
          tone="red"
          message={t('exporting.noSpace', {
            size: amount(outcome.lackingBytes),
          })}
        />
      )}
      {(failed || shareFailed) && (
        <Banner
          icon="circle-alert"
          tone="red"
          message={t(failed ? 'exporting.failed' : 'exporting.shareFailed')}
        />
      )}
      <Button
        icon="share"
        label={t(
          written
            ? 'exporting.shareAgain'
            : refused
              ? 'common.tryAgain'
              : 'exporting.start'
        )}
        busy={progress !== null}
        onPress={written ? () => share(written.path) : start}
        style={styles.action}
      />
      <Button
        look="quiet"
        label={t(written ? 'common.done' : 'common.cancel')}
        onPress={onClose}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1, gap: 1 },
  action: { marginTop: 6 },
})
