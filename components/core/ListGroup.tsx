import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { space } from '@/constants/theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { Section } from './Section';

/** A card of rows with dividers between them, under an optional section label. */
export function ListGroup({ title, children }: { title?: string; children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  const card = (
    <Card padded={false}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset={space.lg} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
  return title ? <Section title={title}>{card}</Section> : card;
}
