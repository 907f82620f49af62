import {type ReactNode, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {LocalFile} from '../../services/local-file';
import {isPicture} from '../../services/local-file.types';
import {layout} from '../../styles';
import {useAppTheme} from '../../themes';
import type {Action} from '../action-menu';
import {EmptyState} from '../empty-state';
import {Spinner} from '../loaded';
import {useFormat} from '../../hooks/use-format';
import {iconFor} from './file-kinds';
import {PdfPages} from './pdf-pages';
import type {PdfPagesHandle, PdfPosition, PdfProblem} from './pdf-pages.types';
import {useDisplayedUri, useSameFile} from './use-displayed-uri';
import {type Steps, ViewerBar} from './viewer-bar';
import type {Zoomable} from './zoom';
import {ZoomableImage} from './zoomable-image';

interface Props {
  file: LocalFile;
  /** Offered when the file cannot be shown in the app. */
  save: Action;
  siblings?: Steps;
}

function NoPreview({
  file,
  save,
  siblings,
  why,
}: Props & {why: PdfProblem | 'unsupported'}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <>
      <EmptyState
        icon={why === 'locked' ? 'lock-outline' : iconFor(file.mime)}
        title={t(`files.noPreview.${why}`)}
        hint={t('files.noPreview.hint', {size: format.bytes(file.size)})}
        action={save}
      />
      <ViewerBar files={siblings} />
    </>
  );
}

function PdfContent(props: Props): ReactNode {
  const {colors} = useAppTheme();
  const file = useSameFile(props.file);
  const pdf = useRef<PdfPagesHandle>(null);
  const [position, setPosition] = useState<PdfPosition>();
  const [problem, setProblem] = useState<PdfProblem>();
  if (problem) {
    return <NoPreview {...props} why={problem} />;
  }
  const pages = position && {
    current: position.page,
    total: position.pages,
    goTo: (page: number) => pdf.current?.goToPage(page),
  };
  return (
    <>
      <View style={[layout.fill, {backgroundColor: colors.surfaceVariant}]}>
        <PdfPages
          ref={pdf}
          file={file}
          onPosition={setPosition}
          onProblem={setProblem}
        />
        {position ? null : <Spinner />}
      </View>
      <ViewerBar files={props.siblings} pages={pages} zoomable={pdf} />
    </>
  );
}

function PictureContent(props: Props): ReactNode {
  const {colors} = useAppTheme();
  const picture = useRef<Zoomable>(null);
  const uri = useDisplayedUri(props.file);
  const [isDamaged, setIsDamaged] = useState(false);
  if (isDamaged) {
    return <NoPreview {...props} why="damaged" />;
  }
  return (
    <>
      <View style={[layout.fill, {backgroundColor: colors.surfaceVariant}]}>
        {uri ? (
          <ZoomableImage
            ref={picture}
            uri={uri}
            label={props.file.name}
            onError={() => setIsDamaged(true)}
          />
        ) : null}
      </View>
      <ViewerBar files={props.siblings} zoomable={picture} />
    </>
  );
}

export function FileContent(props: Props): ReactNode {
  const {mime, uri} = props.file;
  if (mime === 'application/pdf') {
    return <PdfContent key={uri} {...props} />;
  }
  return isPicture(mime) ? (
    <PictureContent key={uri} {...props} />
  ) : (
    <NoPreview {...props} why="unsupported" />
  );
}
