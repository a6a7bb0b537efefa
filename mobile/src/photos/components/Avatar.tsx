import { View } from 'react-native';
import { Text } from '../../components/ui';
import { colors } from '../../theme';
import { Photo } from './Photo';

const sizes = {
  small: ['h-7 w-7', 'tiny'],
  medium: ['h-9 w-9', 'caption'],
  large: ['h-14 w-14', 'bar'],
  huge: ['h-24 w-24', 'stat'],
} as const;

type AvatarProps = {
  person: { displayName: string; photoUrl: string | null };
  size?: keyof typeof sizes;
};

function getInitials(name: string) {
  const [first = '', ...rest] = name.split(' ').flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}

function getBackgroundColor(name: string) {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return colors.avatars[sum % colors.avatars.length];
}

/** A person's photo, or their initials. Their name always stands beside it. */
export function Avatar({ person: { displayName, photoUrl }, size = 'medium' }: AvatarProps) {
  const [box, variant] = sizes[size];
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden rounded-full ${box}`}
      style={{ backgroundColor: getBackgroundColor(displayName) }}
    >
      <Text variant={variant} weight="bold" color="white" allowFontScaling={false}>
        {getInitials(displayName)}
      </Text>
      {photoUrl ? <Photo url={photoUrl} size={size === 'huge' ? 'image' : 'thumbnail'} /> : null}
    </View>
  );
}
