import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSession } from '../../api';
import { Text, Touchable, Wordmark } from '../../components/ui';
import { InboxButton } from '../../notices';
import { Avatar } from '../../photos';

export function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useSession(({ session }) => session?.user);
  return (
    <View className="gap-2 px-5 pb-5 pt-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 items-start">
          <Wordmark height={28} />
        </View>
        <InboxButton />
        {user && (
          <Touchable
            aria-label={t('overview.groupList.account')}
            className="items-center justify-center rounded-full bg-row"
            onPress={() => navigation.navigate('Account')}
          >
            <Avatar person={user} />
          </Touchable>
        )}
      </View>
      <Text variant="title" role="heading">
        {t('overview.groupList.title')}
      </Text>
    </View>
  );
}
