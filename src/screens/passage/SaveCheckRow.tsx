import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { useToast } from '../../ui/overlay/ToastProvider';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';
import { deleteCheck } from '../../use-cases/saved-checks/delete-check';
import { findSavedCheck, saveCheck, type CheckInput } from '../../use-cases/saved-checks/save-check';
import { useAppMutation } from '../shared/use-app-mutation';
import { useAppQuery } from '../shared/use-app-query';

/** Shows the query that led to the passage, and saves or removes the check that expects this passage for it. */
export function SaveCheckRow({ input }: { input: CheckInput }): ReactElement {
  const styles = useStyles();
  const showToast = useToast();
  const { data: savedCheck } = useAppQuery(['saved-check', input], (context) =>
    findSavedCheck(context, input),
  );
  const saving = useAppMutation(saveCheck, { onSuccess: () => showToast({ message: 'Check saved' }) });
  const deletion = useAppMutation(deleteCheck, { onSuccess: () => showToast({ message: 'Check removed' }) });
  return (
    <View style={styles.row}>
      <Icon icon={Search} color="textSecondary" size={16} />
      <Text preset="caption" numberOfLines={2} style={styles.query}>
        {input.query}
      </Text>
      {savedCheck ? (
        <TextButton
          label="Saved"
          accessibilityLabel="Remove saved check"
          preset="caption"
          icon={Check}
          onPress={() => deletion.run(savedCheck)}
        />
      ) : (
        <TextButton label="Save as check" preset="caption" onPress={() => saving.run(input)} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 2,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surfaceMuted,
  },
  query: { flex: 1 },
}));
