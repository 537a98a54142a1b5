import { Linking } from 'react-native';
import { useSelector } from 'react-redux';
import Header from '../../components/Header';
import LoadingState from '../../components/LoadingState';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { usePlatform } from '../../hooks/usePlatform';
import { useRequest } from '../../hooks/useRequest';
import { fetchArticle, selectArticleResponse } from '../../store/articles';
import { selectIsOffline } from '../../store/connection';
import { useColors } from '../../theme';
import { joinDetails } from '../../utils/formatText';
import { formatRecentTime } from '../../utils/formatTime';
import { showErrorToast } from '../../utils/toasts';
import { buildArticleHtml } from './buildArticleHtml';

function openLink(url) {
  Linking.openURL(url).catch(showErrorToast);
}

/** `route.params.article` is the article's summary. */
const ArticleScreen = ({ navigation, route }) => {
  const { id, title, topic, readingMinutes } = route.params.article;
  const { HtmlView } = usePlatform();
  const colors = useColors();
  const response = useSelector(state => selectArticleResponse(state, id));
  const isOffline = useSelector(selectIsOffline);
  const request = useRequest(fetchArticle, id);

  const subtitle =
    isOffline && response
      ? `Offline copy from ${formatRecentTime(response.fetchedAt)}`
      : joinDetails(topic, `${readingMinutes} min read`);

  return (
    <Screen
      header={
        <Header title={title} subtitle={subtitle} onBack={navigation.goBack} />
      }
    >
      {response ? (
        <HtmlView
          html={buildArticleHtml(response.data.body, colors)}
          style={{ backgroundColor: colors.card }}
          onLinkPress={openLink}
        />
      ) : (
        <ScrollContent>
          <LoadingState request={request} hasBody />
        </ScrollContent>
      )}
    </Screen>
  );
};

export default ArticleScreen;
