import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Asset, MediaSubtype } from 'expo-media-library';
import { Platform } from 'react-native';

import { createIncomingFile } from './mediaPaths';
import type { Gallery } from './mediaServices';

/** Any transcoding or trimming could change the frame rate. */
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ['videos'],
  allowsEditing: false,
  videoExportPreset: ImagePicker.VideoExportPreset.Passthrough,
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
  shouldDownloadFromNetwork: true,
};

/**
 * The iOS picker may return a 30 fps render of a slow-motion clip. Returns a copy of the camera's
 * original, or null when the asset is not slow motion or its original is not accessible.
 */
async function copySlowMotionOriginal(assetId: string): Promise<string | null> {
  try {
    const asset = new Asset(`ph://${assetId}`);
    if (!(await asset.getMediaSubtypes()).includes(MediaSubtype.HIGH_FRAME_RATE)) return null;

    const original = new File((await asset.getUri()).replace(/#.*$/, ''));
    const copy = createIncomingFile(original.extension);
    await original.copy(copy);
    return copy.uri;
  } catch (error) {
    // Limited library access hides the asset. The frame marker then asks for the render's speed.
    console.warn(`The original of assetId ${assetId} is not accessible`, error);
    return null;
  }
}

export const deviceGallery: Gallery = {
  async pickVideo() {
    // Android's photo picker needs no permission.
    if (Platform.OS === 'ios') {
      const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync();
      if (!granted) return { status: 'denied' };
    }

    const { assets } = await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS);
    const picked = assets?.[0];
    if (!picked) return { status: 'cancelled' };

    const originalUri =
      Platform.OS === 'ios' && picked.assetId ? await copySlowMotionOriginal(picked.assetId) : null;
    return { status: 'picked', uri: originalUri ?? picked.uri };
  },
};
