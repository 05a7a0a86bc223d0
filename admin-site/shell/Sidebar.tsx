import { Avatar, Box, Group, Stack, Text, UnstyledButton } from '@mantine/core';
import { IconArchive, IconBooks, IconCompass, IconDirections, IconTags, IconUsers } from '@tabler/icons-react';
import type { ReactElement } from 'react';

import classes from './shell.module.css';
import { SidebarLink } from './SidebarLink';
import { NEW_AUTHOR_PATH } from '../authors/author-form';
import { CompanionLink } from '../companion/CompanionLink';
import { useAccount, useSession } from '../session/SessionContext';
import { Wordmark } from '../ui/Wordmark';

export function Sidebar(): ReactElement {
  const session = useSession();
  const { name } = useAccount();
  return (
    <header className={classes.sidebar}>
      <Box px="xs">
        <Wordmark />
      </Box>
      <Stack component="nav" aria-label="Sections" gap={2} flex={1}>
        <SidebarLink to="/" relatedPaths={['/items', '/courses']} label="Catalog" icon={IconBooks} />
        <SidebarLink to="/situations" label="Situations" icon={IconCompass} />
        <SidebarLink to="/shelves" label="Shelves" icon={IconArchive} />
        <SidebarLink to="/authors" relatedPaths={[NEW_AUTHOR_PATH]} label="Authors" icon={IconUsers} />
        <SidebarLink to="/topics" label="Topics" icon={IconTags} />
        <SidebarLink to="/pathway-rules" label="Pathway rules" icon={IconDirections} />
        <CompanionLink />
      </Stack>
      <Group gap="sm" px="xs" wrap="nowrap">
        <Avatar color="accent" ff="heading" aria-hidden>
          {[...name][0]}
        </Avatar>
        <Box miw={0}>
          <Text fw={600} truncate>
            {name}
          </Text>
          <UnstyledButton className={classes.signOut} onClick={() => session.signOut()}>
            Sign out
          </UnstyledButton>
        </Box>
      </Group>
    </header>
  );
}
