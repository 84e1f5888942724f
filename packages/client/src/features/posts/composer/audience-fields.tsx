import { useSelector } from '@tanstack/react-form';
import type { Audience } from '@turnout/domain/posts/post.ts';
import { SwitchRow } from '../../../ui/controls/switch-row.tsx';
import { withForm } from '../../../ui/form/use-app-form.ts';
import { Stack } from '../../../ui/layout/stack.tsx';
import { toCommunityOption, useMyCommunities } from '../../users/my-communities.ts';
import { AUDIENCE_LABELS } from '../labels.ts';
import { postFormOptions } from './form-options.ts';

const AUDIENCE_OPTIONS = Object.entries(AUDIENCE_LABELS).map(([value, label]) => ({
  value,
  label,
}));
const AUDIENCE_HINTS: Record<Audience, string> = {
  community: 'Only members of the community, including those who join later.',
  connections: "Only the people you're connected with.",
  public: 'Anyone on Turnout.',
};

export const AudienceFields = withForm({
  ...postFormOptions,
  render: function Render({ form }) {
    const communities = useMyCommunities();
    const audience = useSelector(form.store, ({ values }) => values.audience);
    const communityId = useSelector(form.store, ({ values }) => values.communityId);
    const community = communities.find(({ id }) => id === communityId);
    const hasCommunities = communities.length > 0;

    const audienceOptions = AUDIENCE_OPTIONS.filter(
      ({ value }) => value !== 'community' || hasCommunities || communityId !== null,
    );
    const communityOptions = communities.map(toCommunityOption);

    function handleAudienceChange({ value }: { value: Audience }): void {
      if (value === 'connections') {
        form.setFieldValue('communityId', null);
        resetKind();
      }
      if (value === 'community' && communityId === null && communities.length === 1) {
        form.setFieldValue('communityId', communities[0]?.id ?? null);
      }
    }

    function resetKind(): void {
      form.setFieldValue('kind', 'moment');
    }

    return (
      <Stack gap="lg">
        <form.AppField name="audience" listeners={{ onChange: handleAudienceChange }}>
          {(field) => (
            <field.ChoiceField
              label="Who can see this"
              variant="segmented"
              options={audienceOptions}
              hint={AUDIENCE_HINTS[audience]}
            />
          )}
        </form.AppField>
        {audience !== 'connections' && hasCommunities && (
          <form.AppField name="communityId" listeners={{ onChange: resetKind }}>
            {(field) => (
              <field.ChoiceField
                label="Share in"
                options={
                  audience === 'public'
                    ? [{ value: null, label: 'No community' }, ...communityOptions]
                    : communityOptions
                }
              />
            )}
          </form.AppField>
        )}
        {community?.role === 'host' && (
          <form.AppField name="kind">
            {(field) => (
              <SwitchRow
                label="Post as an update"
                hint={`In the name of ${community.name}`}
                value={field.state.value === 'update'}
                onChange={(isUpdate) => field.handleChange(isUpdate ? 'update' : 'moment')}
              />
            )}
          </form.AppField>
        )}
      </Stack>
    );
  },
});
