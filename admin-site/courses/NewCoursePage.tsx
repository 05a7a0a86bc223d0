import { Anchor, Card, SimpleGrid } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { CourseBuilder } from './CourseBuilder';
import { SavingDialog } from './SavingDialog';
import { useNewCourseForm } from './use-course-forms';
import { AuthorsField } from '../item/DetailsFields';
import { DraftForm } from '../ui/DraftForm';
import { TextField } from '../ui/FormFields';
import { PageHeader } from '../ui/PageHeader';

export function NewCoursePage(): ReactElement {
  const { draft, job } = useNewCourseForm();
  return (
    <>
      <PageHeader
        title="New course"
        breadcrumb={
          <Anchor component={Link} to="/" inherit underline="always" c="dimmed">
            Catalog
          </Anchor>
        }
      />
      <DraftForm draft={draft} saveLabel="Make a draft">
        <Card>
          <SimpleGrid cols={2}>
            <TextField name="name" label="Title" description="Members see nothing until you list the draft." />
            <AuthorsField />
          </SimpleGrid>
        </Card>
        <CourseBuilder />
      </DraftForm>
      {job && <SavingDialog job={job} />}
    </>
  );
}
