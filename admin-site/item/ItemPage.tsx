import { Anchor, Button, Tabs } from '@mantine/core';
import { IconBookOff } from '@tabler/icons-react';
import type { ComponentType, ReactElement } from 'react';
import { Link, Navigate, useNavigate, useParams } from 'react-router';

import type { EditableItem, ItemRow } from '@/domain/admin/item-endpoints';
import { hasErrorCode } from '@/domain/api/api-error';
import { formatAuthorNames } from '@/domain/catalog/catalog';

import { AccessTab } from './AccessTab';
import { DetailsTab } from './DetailsTab';
import { getItemPath, type ItemTabId, TAB_ACTIONS_ID } from './item-path';
import { useEditableItem } from './use-editable-item';
import { useItemActions } from '../catalog/use-item-actions';
import { CourseFilesTab } from '../courses/CourseFilesTab';
import { FilesTab } from '../files/FilesTab';
import { GuideTab } from '../guide/GuideTab';
import { Cover } from '../ui/Cover';
import { EmptyState } from '../ui/EmptyState';
import { PageHeader } from '../ui/PageHeader';
import { QueryView } from '../ui/QueryView';
import { StatusBadge } from '../ui/StatusBadge';

const ITEM_TABS: { id: ItemTabId; label: string; kind?: ItemRow['kind']; Panel: ComponentType<EditableItem> }[] = [
  { id: 'details', label: 'Details', Panel: DetailsTab },
  { id: 'files', label: 'Files', kind: 'title', Panel: FilesTab },
  { id: 'files', label: 'Files', kind: 'course', Panel: CourseFilesTab },
  { id: 'guide', label: 'Study guide', Panel: GuideTab },
  { id: 'access', label: 'Access and price', Panel: AccessTab },
];

function ItemHeader({ item, status }: EditableItem): ReactElement {
  const actions = useItemActions();
  return (
    <PageHeader
      title={item.name}
      image={<Cover item={item} size="sm" />}
      badge={<StatusBadge status={status} />}
      breadcrumb={
        <>
          <Anchor component={Link} to="/" inherit underline="always" c="dimmed">
            Catalog
          </Anchor>{' '}
          / {formatAuthorNames(item)}
        </>
      }
    >
      <div id={TAB_ACTIONS_ID} />
      {status === 'listed' ? (
        <Button size="md" variant="default" loading={actions.isPending} onClick={() => actions.unlistItems([item])}>
          Unlist
        </Button>
      ) : (
        <Button size="md" loading={actions.isPending} onClick={() => actions.listItems([item])}>
          List in the app
        </Button>
      )}
    </PageHeader>
  );
}

function ItemTabs(editableItem: EditableItem): ReactElement {
  const { tabId } = useParams();
  const navigate = useNavigate();
  const itemId = editableItem.item.id;
  const tabs = ITEM_TABS.filter(({ kind }) => !kind || kind === editableItem.item.kind);
  if (!tabs.some((tab) => tab.id === tabId)) return <Navigate to={getItemPath(itemId)} replace />;

  return (
    <Tabs value={tabId} keepMounted={false} onChange={(id) => navigate(getItemPath(itemId, id as ItemTabId))}>
      <Tabs.List mb="md">
        {tabs.map(({ id, label }) => (
          <Tabs.Tab key={id} value={id}>
            {label}
          </Tabs.Tab>
        ))}
      </Tabs.List>
      {tabs.map(({ id, Panel }) => (
        <Tabs.Panel key={id} value={id}>
          <Panel {...editableItem} />
        </Tabs.Panel>
      ))}
    </Tabs>
  );
}

export function ItemPage(): ReactElement {
  const { itemId = '' } = useParams();
  const query = useEditableItem(itemId);

  if (hasErrorCode(query.error, 'not_found') || hasErrorCode(query.error, 'invalid_request')) {
    return (
      <EmptyState icon={IconBookOff} title="This isn’t in the catalog" message="It may be a draft that was deleted.">
        <Button component={Link} to="/">
          Open the catalog
        </Button>
      </EmptyState>
    );
  }
  return (
    <QueryView key={itemId} query={query}>
      {(editableItem) => (
        <>
          <ItemHeader {...editableItem} />
          <ItemTabs {...editableItem} />
        </>
      )}
    </QueryView>
  );
}
