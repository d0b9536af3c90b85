import { ScrollPage } from '../../components/scroll_page';
import { ModCalculator } from './mod_calculator';
import { RandomGenerator } from './random_generator';

export function ToolsPage() {
    return (
        <ScrollPage>
            <ModCalculator />
            <RandomGenerator />
        </ScrollPage>
    );
}
