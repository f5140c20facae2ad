import { Image } from 'react-native';

export function LogoMark({ size }: { size: number }) {
  return <Image aria-hidden source={require('@/assets/images/logo-mark.png')} style={{ width: size, height: size }} />;
}
