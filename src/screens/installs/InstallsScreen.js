import { useCallback, useState } from 'react';
import uuid from 'react-native-uuid';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import SearchField from '../../components/SearchField';
import SectionedList from '../../components/SectionedList';
import ConnectionBanner from '../../containers/ConnectionBanner';
import TabScreen from '../../containers/TabScreen';
import { sanitizeText } from '../../domain/validation';
import { selectUser } from '../../store/session';
import { makeStyles, sizes, spacing } from '../../theme';
import DeleteDraftSheet from './components/DeleteDraftSheet';
import EmptyInstalls from './components/EmptyInstalls';
import HandedOffRow from './components/HandedOffRow';
import InstallCard from './components/InstallCard';
import { useSiteList } from './useSiteList';

const MAX_SEARCH_LENGTH = 200;

const InstallsScreen = ({ navigation }) => {
  const styles = useStyles();
  const user = useSelector(selectUser);
  const [searchText, setSearchText] = useState('');
  const [siteToDelete, setSiteToDelete] = useState(null);
  const search = sanitizeText(searchText.slice(0, MAX_SEARCH_LENGTH));
  const { sections, hasRows, request, paging, fetchedAt } = useSiteList(search);

  const renderSite = useCallback(
    site =>
      site.state === 'handed_off' ? (
        <HandedOffRow site={site} />
      ) : (
        <InstallCard site={site} onDelete={setSiteToDelete} />
      ),
    [],
  );

  const startInstall = () => {
    // After a double tap's first tap, the wizard has the focus.
    if (navigation.isFocused()) {
      navigation.navigate('Install', { siteId: uuid.v4(), isNew: true });
    }
  };

  return (
    <TabScreen title="Installs" subtitle={user.companyName}>
      <SectionedList
        sections={sections}
        request={request}
        paging={paging}
        renderItem={renderSite}
        bottomInset={hasRows ? sizes.control + spacing.lg : 0}
        header={
          <>
            <ConnectionBanner request={request} fetchedAt={fetchedAt} />
            {(hasRows || searchText !== '') && (
              <SearchField
                label="Search address or customer"
                value={searchText}
                onChangeText={setSearchText}
              />
            )}
          </>
        }
        emptyState={<EmptyInstalls isSearching={search !== ''} />}
      />
      {(hasRows || search === '') && (
        <Button
          icon="plus"
          label="New install"
          onPress={startInstall}
          style={hasRows ? styles.floatingButton : styles.dockedButton}
        />
      )}
      {siteToDelete && (
        <DeleteDraftSheet
          site={siteToDelete}
          onClose={() => setSiteToDelete(null)}
        />
      )}
    </TabScreen>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  // A floating button would cover an empty or error state on a short screen.
  dockedButton: { margin: spacing.lg, marginTop: spacing.sm },
  floatingButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    paddingHorizontal: 20,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));

export default InstallsScreen;
