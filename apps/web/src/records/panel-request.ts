import { useNavigate, useSearch } from '@tanstack/react-router';
import { z } from 'zod';

/** The query of a page's address: which panel is open, and on which record. */
export const panelRequestSchema = z.object({
  panel: z.enum(['open', 'new', 'copy']).optional().catch(undefined),
  record: z.string().optional().catch(undefined),
});

type PanelRequest = z.infer<typeof panelRequestSchema>;

interface PanelControl extends PanelRequest {
  /** Asks first if the panel holds typed text. An empty request closes it. */
  show: (request: PanelRequest) => Promise<void>;
  /** Closes without asking, as after a save. */
  dismiss: () => Promise<void>;
}

export function usePanel(): PanelControl {
  const { panel, record } = useSearch({ strict: false, select: (search: PanelRequest) => search });
  const navigate = useNavigate();
  return {
    panel,
    record,
    async show(search) {
      if (search.panel !== panel || search.record !== record) {
        await navigate({ to: '.', search, replace: true });
      }
    },
    dismiss: () => navigate({ to: '.', search: {}, replace: true, ignoreBlocker: true }),
  };
}
