import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Icon, type IconName } from './Icon';

interface Look {
  outlined?: boolean;
  children: ReactNode;
}

function classOf(outlined = false): string {
  return outlined ? 'button outlined' : 'button';
}

export function LinkButton({
  icon,
  outlined,
  children,
  ...link
}: Look & ComponentProps<'a'> & { icon?: IconName }): ReactElement {
  return (
    <a className={classOf(outlined)} {...link}>
      {icon && <Icon name={icon} />}
      {children}
    </a>
  );
}

/** Changes something only when pressed: mail scanners follow links, but submit no forms. */
export function PostButton({
  action,
  outlined,
  children,
}: Look & { action: string }): ReactElement {
  return (
    <form method="post" action={action}>
      <button className={classOf(outlined)}>{children}</button>
    </form>
  );
}
