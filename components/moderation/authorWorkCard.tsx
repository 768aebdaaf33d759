import { SubjectRow } from '@/components/claims/subjectRow';
import { Card } from '@/components/ui/card';
import type { Author, ClaimWork } from '@/lib/api/schema.gen';
import { describeFirstPublication } from '@/lib/claims/labels';
import { cn } from '@/lib/cn';

type AuthorWorkCardProps = {
  work: ClaimWork;
  author: Author | null;
  onPress: () => void;
  className?: string;
};

/** One of the published works of a reported author. */
export function AuthorWorkCard({ work, author, onPress, className }: AuthorWorkCardProps) {
  return (
    <Card onPress={onPress} className={cn('mb-3 p-3.5', className)}>
      <SubjectRow
        title={work.title}
        details={[describeFirstPublication(work)]}
        work={work}
        author={author}
      />
    </Card>
  );
}
