import { formatBytes } from '@domain/format';
import { exportBytes, type ExportJob } from '@domain/records/exportJob';
import { plural } from '@domain/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useSession } from '@/data/session/session';
import { useAnnouncement } from '@/lib/announce';
import { formatDateTime } from '@/lib/dates';
import { makeStyles } from '@/lib/theme';
import { radii, spacing } from '@/lib/tokens';
import { useServices } from '@/services/services';
import { percent } from '../wording';

function ExportLink({ link }: { link: string }): ReactElement {
  const styles = useStyles();
  const { system } = useServices();

  async function copy(): Promise<void> {
    await system.copy(link);
    showToast('Link copied. Anyone who has it can download everything.', 'success');
  }

  return (
    <View style={styles.link}>
      <Text variant="caption" tone="quiet" numberOfLines={1} selectable style={styles.grow}>
        {link}
      </Text>
      <Button label="Copy link" variant="quiet" size="small" onPress={() => void copy()} />
    </View>
  );
}

/** An export that is being made, or is ready. */
export function ExportCard({ job, link }: { job: ExportJob; link: string | null }): ReactElement {
  const styles = useStyles();
  const { email } = useSession();
  const ready = job.status === 'ready';
  const title = ready ? 'Your export is ready' : 'Making your export';
  useAnnouncement(title);

  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <Text variant="bar" role="status" style={styles.grow}>
          {title}
        </Text>
        <Text tone="quiet">{ready ? formatBytes(exportBytes(job)) : percent(job.progress)}</Text>
      </View>
      {!ready && <ProgressBar label="Export progress" progress={job.progress} style={styles.bar} />}
      <Text tone="quiet">
        {job.expiresAt === null
          ? `You can close the app. The link will appear here${email ? `, and we will email it to ${email}` : ''}.`
          : `${plural(job.zips.length, 'zip file')}, made ${formatDateTime(job.createdAt)}. The link works until ${formatDateTime(job.expiresAt)}.`}
      </Text>
      {link && <ExportLink link={link} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: 6,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.lg,
  },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  grow: { flex: 1 },
  bar: { marginVertical: 6 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: 6,
    paddingHorizontal: 14,
    borderRadius: radii.sm,
    backgroundColor: colors.well,
  },
}));
